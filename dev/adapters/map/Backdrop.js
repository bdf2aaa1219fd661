import { useId, useState } from 'react';
import { computeOffset } from './projection';

const PALETTE = {
  land: '#E9EDF2',
  street: '#FFFFFF',
  road: '#F7F8FB',
  roadEdge: '#D2D8E4',
  park: '#D3E8D5',
  water: '#BFD9F2',
};

const TILE_SIZE = 1000;
// Each path leaves the tile at the offset and slope at which it enters, so that tiles join up.
const RIVER_PATH =
  'M-20 640H20C130 640 200 570 320 592S440 650 540 638S680 592 780 618S900 640 980 640H1020';
const ROAD_PATHS = [
  'M420 -20V20C420 120 400 170 430 290S500 560 520 740S420 900 420 980V1020',
  'M-20 380H20C120 380 190 470 310 455S560 400 690 335S890 380 980 380H1020',
  'M-20 860H20C200 860 300 810 500 840S800 860 980 860H1020',
  'M870 -20V20C870 200 820 330 850 520S870 800 870 980V1020',
];
const PARKS = [
  { x: 552, y: 448, width: 128, height: 86 },
  { x: 262, y: 336, width: 96, height: 84 },
  { x: 590, y: 130, width: 92, height: 124 },
  { x: 300, y: 690, width: 130, height: 80 },
  { x: 70, y: 110, width: 160, height: 96 },
  { x: 660, y: 700, width: 110, height: 84 },
];

/** A schematic town that moves with the camera. It depicts no real place. */
export default function Backdrop({ camera }) {
  const id = useId();
  const [anchor] = useState(camera);
  const { x, y } = computeOffset(anchor, camera);
  // The drawing repeats at every zoom level, which keeps the streets a legible size.
  const zoom = 2 ** (Math.log2(camera.scale / anchor.scale) % 1);
  const transform = `translate(${x} ${y}) scale(${zoom})`;

  return (
    <>
      <pattern
        id={`${id}-streets`}
        width={156}
        height={132}
        patternUnits="userSpaceOnUse"
        patternTransform={`${transform} rotate(-14)`}
      >
        <rect width={156} height={132} fill={PALETTE.land} />
        <path d="M20 0V132M0 18H156" stroke={PALETTE.street} strokeWidth={5} />
        <path d="M70 0V132M126 0V132M0 62H156M20 106H126" stroke={PALETTE.street} strokeWidth={3} />
      </pattern>
      <pattern
        id={`${id}-features`}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`${transform} translate(${TILE_SIZE / 2} ${TILE_SIZE / 2})`}
      >
        {PARKS.map((park) => (
          <rect
            key={park.x}
            {...park}
            rx={9}
            fill={PALETTE.park}
            transform={`rotate(-14 ${park.x} ${park.y})`}
          />
        ))}
        <path fill="none" d={RIVER_PATH} stroke={PALETTE.water} strokeWidth={20} />
        <path fill="none" d={ROAD_PATHS.join('')} stroke={PALETTE.roadEdge} strokeWidth={13} />
        <path fill="none" d={ROAD_PATHS.join('')} stroke={PALETTE.road} strokeWidth={10} />
      </pattern>
      <rect x="-50%" y="-50%" width="100%" height="100%" fill={`url(#${id}-streets)`} />
      <rect x="-50%" y="-50%" width="100%" height="100%" fill={`url(#${id}-features)`} />
    </>
  );
}
