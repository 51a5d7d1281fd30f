import sharp from 'sharp';

/** Pictures of the kinds that listings carry beside their photos. Each seed draws a different one. */

const WIDTH = 800;
const HEIGHT = 600;
const ROOM_NAMES = ['KITCHEN', 'BEDROOM', 'LIVING ROOM', 'BATH', 'GARAGE', 'DINING'];
const STREETS = ['Maple Ave', 'Oak St', 'Cedar Ln', 'Main St', 'Lake Dr'];
const BRANDS = ['Summit Realty', 'Photo coming soon', 'Lakemont Homes', 'No image available'];
const COLORS = ['#0b3d91', '#a31621', '#1b5e20', '#444444'];

const pick = (items, index) => items[index % items.length];
const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const label = (x, y, size, words, fill = '#222') =>
  `<text x="${x}" y="${y}" font-size="${size}" font-family="sans-serif" text-anchor="middle" fill="${fill}">${words}</text>`;

const render = (background, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" fill="${background}"/>${shapes}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();

export function floorPlan(seed = 0) {
  const edges = [60, 250 + ((seed * 37) % 80), 480 + ((seed * 53) % 90), 740];
  const room = (index) => {
    const [left, right] = edges.slice(index % 3);
    const top = index < 3 ? 60 : 300;
    return `<rect x="${left}" y="${top}" width="${right - left}" height="240" fill="${seed % 2 ? '#f6efe0' : 'none'}" stroke="black" stroke-width="8"/>
      <path d="M${left + 30} ${top + 240}h50" stroke="white" stroke-width="10"/>
      <path d="M${left + 30} ${top + 240}v-50a50 50 0 0 1 50 50" fill="none" stroke="black"/>
      ${label((left + right) / 2, top + 110, 18, pick(ROOM_NAMES, index + seed))}${label((left + right) / 2, top + 135, 14, `1${index}' x 12'`)}`;
  };
  return render('white', times(6, room));
}

export function streetMap(seed = 0) {
  const road = (path) =>
    `<path d="${path}" fill="none" stroke="#ccc" stroke-width="16"/><path d="${path}" fill="none" stroke="white" stroke-width="12"/>`;
  return render(
    '#ebe8e0',
    `<rect x="${80 + seed * 40}" y="330" width="190" height="150" fill="#c5e3b5"/>
    <path d="M600 0q-80 200 ${seed * 20} 330t120 270h200v-600z" fill="#a9d3f5"/>
    ${times(7, (index) => road(`M0 ${index * 90 + seed * 9}l800 ${seed * 12}`) + road(`M${index * 110 + 30} 0l${-seed * 15} 600`))}
    <path d="M0 520q400 -120 800 -420" fill="none" stroke="#f9cf6b" stroke-width="18"/>
    ${times(5, (index) => label(150 + index * 100, 94 + index * 90 + seed * 9, 14, pick(STREETS, index + seed), '#555'))}
    <path d="M400 300l-20 -40a22 22 0 1 1 40 0z" fill="#e33"/>`,
  );
}

export function logo(seed = 0) {
  const [ink, paper] = seed % 2 ? ['white', pick(COLORS, seed)] : [pick(COLORS, seed), 'white'];
  return render(
    paper,
    `<path d="M280 290l120 -110l120 110" fill="none" stroke="${ink}" stroke-width="26"/>${label(400, 400, 64, pick(BRANDS, seed), ink)}`,
  );
}

export function houseDrawing(seed = 0) {
  const window = (index) =>
    `<rect x="${250 + index * 220}" y="320" width="80" height="70" fill="#bde" stroke="black" stroke-width="4"/>`;
  return render(
    '#aee1f9',
    `<rect y="460" width="800" height="140" fill="#7c5"/><circle cx="${90 + seed * 30}" cy="90" r="50" fill="#fd3"/>
    <rect x="210" y="270" width="380" height="210" fill="#f4d9a6" stroke="black" stroke-width="4"/>
    <path d="M170 270l230 -150l230 150z" fill="${pick(COLORS, seed)}" stroke="black" stroke-width="4"/>
    <rect x="365" y="350" width="70" height="130" fill="#853" stroke="black" stroke-width="4"/>${times(2, window)}`,
  );
}
