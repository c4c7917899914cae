export const STANDING_LOOKS = {
  paid: { tone: 'good', icon: 'check' },
  pending: { tone: 'waiting', icon: 'clock-outline' },
  failed: { tone: 'bad', icon: 'alert-circle-outline', struck: true },
  unpaid: { tone: 'waiting', icon: 'clock-outline' },
  waitlisted: { tone: 'quiet', icon: 'timer-sand' },
  cancelled: { tone: 'quiet', icon: 'close', struck: true },
  due: { tone: 'bad', icon: 'cash-refund' },
  undecided: { tone: 'waiting', icon: 'cash-refund' },
  declined: { tone: 'quiet', icon: 'cash-lock' },
  refunding: { tone: 'info', icon: 'clock-outline' },
  refunded: { tone: 'info', icon: 'cash-refund', struck: true },
};
