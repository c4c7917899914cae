import { useNavigation } from '@react-navigation/native';
import { useClub } from '../context/ClubContext';
import { useFrame } from './FrameContext';
import { mayOpen } from './mayOpen';

/**
 * The screens that ask to be listed and that this person may open, as `{ name, label, says, icon, onPress }`.
 * Manage calls useMenu('tile') and Profile useMenu('row').
 */
export function useMenu(kind) {
  const navigation = useNavigation();
  const club = useClub();
  return useFrame()
    .routes.filter((route) => route[kind] && mayOpen(route, club))
    .map(({ name, title, icon, [kind]: own }) => ({
      name,
      label: title,
      icon,
      onPress: () => navigation.navigate(name),
      ...own,
    }));
}
