import { STANDING_NAMES, standingOf } from '#rules/payments.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { layout } from '../../components/layout';
import { space } from '../../theme';
import { Amount } from './Amount';
import { STANDING_LOOKS } from './standingLooks';

/** A row that opens a payment, with its amount, how it stands and a `note`. Other props go to Row. */
export function PaymentRow({ payment, note, ...row }) {
  const navigation = useNavigation();
  const standing = standingOf(payment);
  const { tone, icon, struck } = STANDING_LOOKS[standing];
  return (
    <Row
      lines={2}
      chevron={false}
      right={<Amount value={payment.amount} struck={struck} />}
      onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
      {...row}
    >
      <View style={[layout.wrap, { marginTop: space.xs, rowGap: 2 }]}>
        <Pill label={STANDING_NAMES[standing]} tone={tone} icon={icon} />
        <Text variant="meta">{note}</Text>
      </View>
    </Row>
  );
}
