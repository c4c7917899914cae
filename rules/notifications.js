export const LEAD_HOURS = [1, 3, 24];

export const DEFAULT_SWITCHES = {
  reminders: true,
  chat: true,
  announcements: true,
  changes: true,
  // A day's warning leaves time to give up a place, and for the waitlist to fill it.
  leadHours: 24,
  allOff: false,
};

/** The app makes this channel, and the server names it in every push to Android. */
export const ANDROID_CHANNEL = 'clubs';

/** A notice's topic is the name of its switch. */
export const wants = (switches, topic) => switches[topic] && !switches.allOff;
