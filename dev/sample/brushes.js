export const WIDTH = 1200;
export const HEIGHT = 900;

/** The strokes that the sample pictures are made of. */
export function brushesFor(pen, random) {
  const between = (low, high) => low + random() * (high - low);
  const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

  function fill(paint, path, opacity = 1) {
    Object.assign(pen, { fillStyle: paint, globalAlpha: opacity });
    pen.fill(new Path2D(path));
  }
  function blend(gradient, colors) {
    colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
    return gradient;
  }
  const fade = (top, bottom, colors) => blend(pen.createLinearGradient(0, top, 0, bottom), colors);
  const box = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}z`;
  const oval = (x, y, rx, ry = rx) =>
    `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;

  // Midpoint displacement: heights around 0, more jagged as `roughness` nears 1.
  function skyline(roughness) {
    let heights = times(6, (index) => between(0.2, 1) * (index % 2 ? 1 : -1));
    times(6, (round) => {
      const jolt = () => between(-0.7, 0.7) * roughness ** (round + 1);
      heights = heights.flatMap((height, index) =>
        index ? [(heights[index - 1] + height) / 2 + jolt(), height] : [height],
      );
    });
    return heights;
  }

  return {
    fill,
    sky: (...colors) => fill(fade(0, HEIGHT * 0.72, colors), box(0, 0, WIDTH, HEIGHT)),
    stars: () =>
      times(320, () =>
        fill('#fff', oval(between(0, WIDTH), between(0, 560), between(0.5, 1.9)), random()),
      ),

    sun(x, y, radius, color) {
      fill(
        blend(pen.createRadialGradient(x, y, 0, x, y, radius * 7), [`${color}aa`, `${color}00`]),
        oval(x, y, radius * 7),
      );
      fill(color, oval(x, y, radius));
    },

    clouds(color) {
      pen.filter = 'blur(14px)';
      times(14, () =>
        fill(
          color,
          oval(between(0, WIDTH), between(90, 400), between(90, 240), between(8, 26)),
          0.5,
        ),
      );
      pen.filter = 'none';
    },

    aurora(level, sway, colors) {
      times(WIDTH / 3, (step) => {
        const hem = level + Math.sin(step / sway) * 90 + Math.sin(step / 17) * 22;
        const top = hem - 300 - Math.sin(step / 5) * 25;
        fill(fade(top, hem, colors), box(step * 3, top, 3, hem - top), between(0.72, 0.85));
      });
    },

    ridge(level, height, roughness, ...colors) {
      const line = skyline(roughness).map(
        (rise, index, all) => `L${(index * WIDTH) / (all.length - 1)} ${level - rise * height}`,
      );
      fill(
        fade(level - height, level + height + 90, colors),
        `M0 ${HEIGHT}${line.join('')}V${HEIGHT}z`,
      );
    },

    hill(left, right, ...colors) {
      fill(
        fade(Math.min(left, right), HEIGHT, colors),
        `M0 ${left}C400 ${left - 130} 700 ${right + 110} ${WIDTH} ${right}V${HEIGHT}H0z`,
      );
    },

    water(level, ...colors) {
      pen.save();
      pen.globalAlpha = 1;
      pen.setTransform(1, 0, 0, -1, 0, 2 * level);
      pen.drawImage(pen.canvas, 0, 0, WIDTH, level, 0, 0, WIDTH, level);
      pen.restore();
      fill(fade(level, HEIGHT, colors), box(0, level, WIDTH, HEIGHT), 0.55);
      times(150, () =>
        fill('#fff', oval(between(0, WIDTH), between(level, HEIGHT), between(15, 80), 1.1), 0.13),
      );
    },

    pines(count, ground, tallest, color) {
      times(count, () => {
        const [x, height] = [between(0, WIDTH), between(0.5, 1) * tallest];
        times(7, (tier) => {
          const half = height * (0.05 + tier * 0.027);
          fill(
            color,
            `M${x} ${ground - height * (1 - tier * 0.12)}l${half} ${height * 0.28}h${-2 * half}z`,
          );
        });
      });
      fill(color, box(0, ground - 4, WIDTH, HEIGHT));
    },

    flowers(...colors) {
      times(520, (index) => {
        const near = (index / 520) ** 2.4;
        const [x, y, size] = [between(0, WIDTH), 540 + near * 370, 2.5 + near * 20];
        fill('#2f6b35', box(x - size / 16, y, size / 8, size * 4));
        fill(colors[index % colors.length], oval(x, y, size, size * 0.75));
        fill('#3a2420', oval(x, y, size / 4.5));
      });
    },

    balloon(x, y, size, color) {
      const envelope = (half) =>
        `M${x} ${y + size * 1.5}C${x - half * 2.3} ${y - size * 0.1} ${x - half} ${y - size} ${x} ${y - size}S${x + half * 2.3} ${y - size * 0.1} ${x} ${y + size * 1.5}`;
      [1, 0.66, 0.26].forEach((share, index) =>
        fill(index === 1 ? '#fff1dc' : color, envelope(size * share * 0.85)),
      );
      fill('#4a2c2a', box(x - size / 8, y + size * 1.55, size / 4, size / 5));
    },

    houses(ground, tallest, color) {
      times(26, (index) => {
        const [x, height] = [index * 47, between(0.35, 1) * tallest];
        fill(
          color,
          `M${x} ${ground}v${-height}l25 ${-between(0, 26)}L${x + 50} ${ground - height}V${ground}z`,
        );
        times(Math.floor(height / 24) * 3, (pane) => {
          if (random() < 0.35) {
            fill(
              '#ffd88a',
              box(x + 8 + (pane % 3) * 13, ground - height + 8 + Math.floor(pane / 3) * 24, 6, 10),
              0.9,
            );
          }
        });
      });
    },
  };
}
