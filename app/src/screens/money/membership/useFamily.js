import { useAccount } from '../../../context/AccountContext';
import { useClub } from '../../../context/ClubContext';

export const heldBy = (person, holdings) => holdings.filter(({ personRef }) => personRef === person.id);

/** The family in this club. Someone who joined only for their children comes after them. */
export function useFamily() {
  const { id, name } = useAccount().user;
  const { dependants, guardianOnly } = useClub();
  const you = { id, name, isYou: true };
  return guardianOnly ? [...dependants, you] : [you, ...dependants];
}
