const SKIN_COLORS = { light: '#F2CDB0', tan: '#D9A178', brown: '#B0764E', deep: '#7C4A31' };

const HAIR_COLORS = {
  black: '#261C1F',
  brown: '#553425',
  auburn: '#9C4526',
  blond: '#D2A455',
  grey: '#8F8C92',
  wine: '#8A1F3A',
  navy: '#27406E',
  green: '#1F6B62',
};

const BACKGROUNDS = {
  rose: { fill: '#F3CBD0', clothing: '#A31D37' },
  teal: { fill: '#BFE0DE', clothing: '#0F6B72' },
  sand: { fill: '#F2DDB0', clothing: '#85500A' },
  violet: { fill: '#D6CFF0', clothing: '#5B49A8' },
};

const PARTED_FRINGE = 'M66 92C60 40 140 40 134 92C124 86 112 76 107 64C98 78 82 88 66 92Z';

/** SVG path data, drawn behind the body (`back`), over it (`drape`) and over the face (`front`). */
const HAIR_PATHS = {
  short: { front: 'M68 92C56 62 72 42 98 43C128 36 144 62 132 92L126 70C110 74 90 72 76 66Z' },
  bob: { back: 'M58 92C54 26 146 26 142 92L145 126Q100 142 55 126Z', front: PARTED_FRINGE },
  long: {
    back: 'M60 90C56 26 144 26 140 90C142 120 156 140 148 170H52C44 140 58 120 60 90Z',
    front: PARTED_FRINGE,
  },
  curls: {
    back: 'M62 120A19 19 0 0 1 50 88A20 20 0 0 1 61 53A22 22 0 0 1 100 36A22 22 0 0 1 139 53A20 20 0 0 1 150 88A19 19 0 0 1 138 120Z',
    front: 'M66 88C62 42 138 42 134 88C126 60 74 60 66 88Z',
  },
  hijab: {
    drape:
      'M59 92C56 26 144 26 141 92C141 116 136 128 144 150C130 180 70 180 56 150C64 128 59 116 59 92Z',
    front: 'M66 96C60 38 140 38 134 96C130 78 114 68 100 64C86 68 70 78 66 96Z',
  },
};

const DETAILS = {
  none: '',
  beard: '<path d="M69 94C70 146 130 146 131 94C126 110 116 108 100 107C84 108 74 110 69 94Z"/>',
  glasses: `<g fill="none" stroke="#261C1F" stroke-width="2.2">
    <circle cx="86" cy="92" r="10"/><circle cx="114" cy="92" r="10"/><path d="M96 91h8"/></g>`,
};

/** Returns an abstract portrait as SVG. Each option is a key of the matching table above. */
export function renderPortrait({ hair, color, skin, background, detail = 'none' }) {
  const { back = '', drape = '', front } = HAIR_PATHS[hair];
  const { fill, clothing } = BACKGROUNDS[background];
  const skinColor = SKIN_COLORS[skin];

  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="10 16 180 180"
    fill="${HAIR_COLORS[color]}">
    <rect width="200" height="200" fill="${fill}"/>
    <path d="${back}"/>
    <path d="M28 200C28 160 56 150 86 143H114C144 150 172 160 172 200Z" fill="#FFFDFB"/>
    <path d="M80 145H120L108 200H92Z" fill="${clothing}"/>
    <path d="M87 116H113V144Q100 162 87 144Z" fill="${skinColor}"/>
    <path d="M87 116H113V132Q100 142 87 134Z" fill="#000" opacity="0.12"/>
    <path d="${drape}"/>
    <ellipse cx="100" cy="92" rx="31" ry="38" fill="${skinColor}"/>
    <path d="${front}"/>
    ${DETAILS[detail]}
    <g fill="#261C1F"><circle cx="87" cy="92" r="2.6"/><circle cx="113" cy="92" r="2.6"/></g>
    <path d="M101 95l3 9h-5" fill="none" stroke="#000" stroke-width="1.6" opacity="0.2"/>
    <path d="M91 112H109Q100 122 91 112Z" fill="#FFFDFB"/>
  </svg>`;
}
