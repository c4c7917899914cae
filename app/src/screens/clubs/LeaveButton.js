import { Button } from '../../components/Button';
import { useClub } from '../../context/ClubContext';
import { useAskToLeave } from './useAskToLeave';

export function LeaveButton() {
  const club = useClub();
  const askToLeave = useAskToLeave();
  return (
    <Button
      needsNetwork
      kind="danger"
      icon="exit-run"
      label="Leave this club"
      onPress={() => askToLeave(club)}
    />
  );
}
