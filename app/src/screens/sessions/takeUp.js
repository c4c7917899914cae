import { dotted } from '../../utils/words';

/** 4 of 4 booked · 2 waiting */
export const takeUp = ({ capacity, placesLeft, waiting }) =>
  dotted(`${capacity - placesLeft} of ${capacity} booked`, waiting > 0 && `${waiting} waiting`);
