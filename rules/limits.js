const KB = 1024;

export const LIMITS = {
  jsonBytes: 256 * KB,
  frameBytes: 16 * KB,
  framesInTenSeconds: 150,
  importBytes: 2 * KB * KB,
  importRows: 5000,
  usualPage: 50,
  page: 200,
  name: 120,
  paragraph: 2000,
  message: 2000,
  unreadCounted: 200,
  joinedThreads: 100,
  capacity: 500,
  marks: 1000,
  devices: 20,
  dependants: 50,
  invitationDays: 30,
  repeats: 53,
  peopleInOneBooking: 20,
  amount: 100_000_000,
};
