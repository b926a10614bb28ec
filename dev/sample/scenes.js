import { HEIGHT, WIDTH, brushesFor } from './brushes';
import { seededRandom } from './random';

const SCENES = {
  aurora({ sky, stars, aurora, ridge, water }) {
    sky('#050d24', '#0b2c45', '#14605c');
    stars();
    aurora(340, 70, ['#b45fd000', '#c86fc777', '#62e8b0aa', '#62e8b000']);
    aurora(490, -52, ['#2fd99400', '#2fd99466', '#52f0a0bb', '#c8ffc0', '#52f0a000']);
    ridge(570, 110, 0.55, '#16324a', '#040a14');
    water(670, '#06222e', '#02070f');
  },
  fjord({ sky, sun, ridge, water }) {
    sky('#27407f', '#8c8fc9', '#fbc6b5');
    sun(880, 250, 26, '#fff6ea');
    ridge(440, 150, 0.56, '#fbeef4', '#6f7fb8', '#43548f');
    ridge(560, 70, 0.5, '#35457c', '#1d2850');
    water(610, '#4a5c9c', '#131d40');
  },
  kite({ sky, clouds, water, hill, fill }) {
    sky('#3f8fd0', '#a5d6ee', '#fdf0d8');
    clouds('#ffffff');
    water(580, '#1678a0', '#38c2bd');
    hill(740, 690, '#f7e2b6', '#d9b57c');
    fill('#fff', 'M720 350Q560 600 330 900h3Q562 602 722 352z', 0.8);
    fill('#e2483d', 'M730 230l85 85l-110 160l-62-178z');
    fill(
      '#ffc94a',
      'M730 230l85 85l-93-10zM722 305l-17 170l-62-178zM705 475q70 10 90 50t110 10q-100 45-116-8t-84-52z',
    );
  },
  camp({ sky, stars, ridge, pines, sun, fill }) {
    sky('#0a1238', '#32407f', '#d98a76');
    stars();
    ridge(450, 130, 0.52, '#2b2f5e', '#151936');
    pines(60, 650, 150, '#0a0f22');
    sun(600, 640, 44, '#ffa43c');
    fill('#e8722a', 'M560 510l170 20l110 160H560z');
    fill('#ffb347', 'M560 510l125 190H430z');
    fill('#fff0b8', 'M560 545l48 155h-100z');
  },
  forest({ sky, sun, ridge, pines }) {
    sky('#bfe0d8', '#fbf3d5');
    sun(340, 280, 50, '#fffdf0');
    ridge(420, 90, 0.48, '#9cc3b8', '#dcebd8');
    pines(90, 600, 150, '#7fb09e');
    pines(50, 730, 220, '#44826f');
    pines(16, 900, 420, '#174238');
  },
  meadow({ sky, clouds, hill, flowers }) {
    sky('#5fa9e0', '#d8effa', '#fff8e0');
    clouds('#ffffff');
    hill(470, 400, '#a9cf8e', '#6fa860');
    hill(540, 500, '#9cc456', '#2c6a34');
    flowers('#e5382e', '#f25a3c', '#e5382e', '#fff6e2', '#f7c63f');
  },
  city({ sky, stars, sun, houses, water }) {
    sky('#130f3a', '#55307a', '#f08a6c');
    stars();
    sun(300, 250, 32, '#fff0d4');
    houses(610, 290, '#41295f');
    houses(610, 170, '#1b1436');
    water(610, '#2c1c50', '#0a0820');
  },
  balloons({ sky, sun, ridge, balloon }) {
    sky('#7fa3d6', '#f6c9c0', '#ffe0a3');
    sun(930, 570, 44, '#fff7dc');
    ridge(630, 45, 0.5, '#d9a294', '#f0c3a0');
    ridge(760, 80, 0.62, '#9c5f58', '#593440');
    balloon(430, 350, 125, '#d9453d');
    balloon(790, 300, 62, '#2f7fb8');
    balloon(1030, 420, 38, '#e9992d');
    balloon(150, 480, 34, '#8f4a72');
  },
  sail({ sky, clouds, sun, water, fill }) {
    sky('#4b3f8f', '#ee7d7a', '#ffd08a');
    clouds('#ffc4a8');
    sun(450, 500, 62, '#fff2c4');
    fill('#2c1f3f', 'M790 370v170h-95zM798 400q70 70 68 140h-68zM685 547h195l-26 23H712z');
    water(570, '#c8607a', '#241c52');
  },
  alps({ sky, clouds, ridge, hill, pines }) {
    sky('#1f6dbd', '#a9d6f2');
    clouds('#ffffff');
    ridge(390, 170, 0.58, '#ffffff', '#9db4d0', '#4f6c94');
    ridge(560, 90, 0.5, '#41677f', '#6f9a96');
    hill(700, 620, '#b4c257', '#4c7d38');
    pines(12, 900, 340, '#16402f');
  },
  dawn({ sky, clouds, sun, ridge }) {
    sky('#b3a5da', '#fbc9c5', '#fff0c6');
    clouds('#fff0e6');
    sun(640, 450, 66, '#fffbe9');
    ridge(530, 60, 0.42, '#d9a3b8', '#f7d2c4');
    ridge(650, 70, 0.42, '#a8749f', '#d9a3b0');
    ridge(790, 70, 0.45, '#5e406f', '#3f2c55');
  },
  dunes({ sky, sun, hill }) {
    sky('#35699f', '#f4b98c', '#ffd9a0');
    sun(820, 390, 54, '#fff4d2');
    hill(520, 440, '#f0a763', '#c96f3c');
    hill(560, 660, '#d97a3e', '#9a4529');
    hill(800, 640, '#a84a2a', '#5c2620');
  },
};

export const SCENE_NAMES = Object.keys(SCENES);

export function drawScene(name) {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  SCENES[name](brushesFor(pen, seededRandom(SCENE_NAMES.indexOf(name))));
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.88 });
}
