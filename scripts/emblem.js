// The one drawing behind every icon: a bentwood hatstand with a cap and a brimmed hat, in a ring.
// It is 200 units across, centred on the origin.

const mirrored = (shapes) => `${shapes}<g transform="scale(-1 1)">${shapes}</g>`;

const stand = (colour) => `
  <g fill="none" stroke="${colour}" stroke-width="6" stroke-linecap="round">
    <path d="M0 -58V46" stroke-width="8" />
    ${mirrored(`
      <path d="M0 -6C2 -16 22 -12 32 -29" />
      <path d="M0 6C4 22 25 24 27 8" />
      <path d="M0 36C1 54 14 54 22 58S30 64 31 66" />`)}
    <path d="M0 46V69" />
  </g>
  <circle cy="-64" r="8.5" fill="${colour}" />`;

const brimmedHat = `
  <g transform="translate(-34 -31) rotate(-30)">
    <path d="M-17 -10V-14C-17 -35 17 -35 17 -14V-10Z" />
    <rect x="-27" y="-6.5" width="54" height="7" rx="3.5" />
  </g>`;

const cap = `
  <g transform="translate(31 -33) rotate(28)">
    <path d="M-19 -2C-19 -32 19 -32 19 -6L34 -4.5C39 -4 39 1 34 1H-16Q-19 1 -19 -2Z" />
    <circle cy="-26" r="3" />
  </g>`;

/** The emblem as SVG. `scale` is the share of the square that it fills; `square` or `disc` is its ground. */
export const emblem = ({ wood, hats, square = 'none', disc = 'none', scale = 1 }) => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="-100 -100 200 200">
    <rect x="-100" y="-100" width="200" height="200" fill="${square}" />
    <g transform="scale(${scale})">
      <circle r="100" fill="${disc}" />
      <circle r="91" fill="none" stroke="${wood}" stroke-width="7" />
      ${stand(wood)}
      <g fill="${hats}">${brimmedHat}${cap}</g>
    </g>
  </svg>`;
