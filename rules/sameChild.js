const lettersOf = (name) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s'’.-]/g, '')
    .toLowerCase();

export const isSameName = (one, other) => lettersOf(one) === lettersOf(other);

/** Whether two of one family's children are one: the same name, loosely, and no clash of birthdays. */
export const isSameChild = (one, other) =>
  isSameName(one.name, other.name) &&
  (!one.dateOfBirth || !other.dateOfBirth || one.dateOfBirth === other.dateOfBirth);
