import { Row } from './Row';
import { Sheet } from './Sheet';
import { usePress } from './usePress';

/**
 * A menu that closes and then runs the chosen action. Each is
 * `{ label, says, icon, danger, disabled, needsNetwork, onPress }`; false entries are left out.
 */
export function ActionSheet({ actions, onClose, ...sheet }) {
  const [run] = usePress((action) => action.onPress());

  return (
    <Sheet rows onClose={onClose} {...sheet}>
      {actions.filter(Boolean).map((action) => (
        <Row
          key={action.label}
          title={action.label}
          subtitle={action.says}
          icon={action.icon}
          tone={action.danger ? 'bad' : 'info'}
          chevron={false}
          disabled={action.disabled}
          needsNetwork={action.needsNetwork}
          onPress={() => {
            onClose();
            run(action);
          }}
        />
      ))}
    </Sheet>
  );
}
