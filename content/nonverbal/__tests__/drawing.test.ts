import { upTo } from '@/services/collections';
import { drawFigure } from '@/services/figures/nonverbal';
import { writeFigure } from '@/services/figures/nonverbal/figure';
import { HALF, sidesOf } from '@/services/figures/nonverbal/geometry';
import { LINE_WIDTH } from '@/services/figures/nonverbal/paint';
import {
  BANDS,
  BURST_SPAN,
  BURSTS,
  readSpot,
  RING_WIDTH,
} from '@/services/figures/nonverbal/panelTiles';
import { TILE } from '@/services/figures/types';
import { isCloserThan } from '../checks/neatness';
import { tracesOf } from '../checks/sight';
import { ACROSS, STOUT } from '../rules/pools';

describe('a dotted line', () => {
  const beaded = BANDS.indexOf('beaded') + 1;
  const images = [
    ...STOUT.values.map((shape) => writeFigure('weave', { across: beaded, shape })),
    ...STOUT.values.map((shape) => writeFigure('weave', { down: beaded, shape })),
    ...ACROSS.values.map((across) => writeFigure('weave', { down: beaded, across })),
  ];

  test.each(images)('has no partly occluded bead in %s', (image) => {
    const [beads, ...upperLayers] = drawFigure(image).map(tracesOf);
    const occludedBeads = beads.filter((bead) =>
      upperLayers.flat().some((outline) => isCloserThan(bead, outline, LINE_WIDTH))
    );
    expect(occludedBeads).toHaveLength(0);
  });
});

describe('a ripple tile', () => {
  const burst = BURSTS.indexOf('circle') + 1;

  /** The range of distances from the ripples' center to the midpoints of the polygon's edges. */
  function measureRadialRange(polygon, spot) {
    const [column, row] = readSpot(spot);
    const [centerX, centerY] = [HALF - column * TILE, HALF - row * TILE];
    const radii = sidesOf(polygon).map(([start, end]) =>
      Math.hypot((start[0] + end[0]) / 2 - centerX, (start[1] + end[1]) / 2 - centerY)
    );
    return Math.max(...radii) - Math.min(...radii);
  }

  test('has no polygon edge between rings, where it would render as a hairline', () => {
    const roundingTolerance = 0.5;
    const radialRanges = upTo(BURST_SPAN ** 2).flatMap((spot) =>
      drawFigure(writeFigure('burst', { burst, spot }))
        .flatMap(tracesOf)
        .map((polygon) => measureRadialRange(polygon, spot))
    );
    expect(Math.max(...radialRanges)).toBeLessThan(RING_WIDTH + roundingTolerance);
  });
});
