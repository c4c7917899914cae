import { formatMoney } from '#rules/money.js';
import { Text } from '../../components/Text';
import { useClub } from '../../context/ClubContext';

export function Price({ of: session }) {
  return (
    <Text variant="cardTitle" colour="goldText">
      {formatMoney(session.price, useClub().currency)}
    </Text>
  );
}
