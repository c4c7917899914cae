import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { DatesFilter } from './DatesFilter';
import { ItemFilter } from './ItemFilter';

export function Filters({ filters, personName = 'One person', onChange }) {
  return (
    <View style={layout.wrap}>
      {filters.personRef ? (
        <Button
          small
          icon="close"
          label={personName}
          spokenLabel={`${personName}: show everyone`}
          onPress={() => onChange({ personRef: undefined, memberId: undefined })}
        />
      ) : null}
      <ItemFilter {...filters} onChange={onChange} />
      <DatesFilter {...filters} onChange={onChange} />
    </View>
  );
}
