export interface Scene {
  /** From the top of the sky to the horizon. */
  skyColors: [string, string, string];
  /** The center, as fractions of the width and the height. */
  sun: { x: number; y: number; color: string };
  /** From the farthest ridge to the nearest. */
  ridgeColors: string[];
  /** 0 draws dunes, and 1 draws rocky peaks. */
  roughness: number;
  features: ('stars' | 'water' | 'trees' | 'birds')[];
}

export const SCENES = {
  lake: {
    skyColors: ['#3F6FA8', '#9CC3E0', '#FBE9D2'],
    sun: { x: 0.68, y: 0.3, color: '#FFFBEA' },
    ridgeColors: ['#B4C6DD', '#7F9DC0', '#4F739B', '#284B63'],
    roughness: 1,
    features: ['water', 'birds'],
  },
  sunset: {
    skyColors: ['#5B4A8A', '#E58B7B', '#FFD98E'],
    sun: { x: 0.62, y: 0.3, color: '#FFF3C4' },
    ridgeColors: ['#E39A86', '#C06F7A', '#8C4F70', '#573659', '#2B1E38'],
    roughness: 0.7,
    features: ['trees', 'birds'],
  },
  desert: {
    skyColors: ['#6FA3CF', '#C9DCE6', '#FCE5C3'],
    sun: { x: 0.36, y: 0.26, color: '#FFFDF2' },
    ridgeColors: ['#F3CB9B', '#EBAA6C', '#DB8344', '#B85A2B', '#7E3419'],
    roughness: 0,
    features: [],
  },
  garden: {
    skyColors: ['#A9D3D4', '#E4F0D8', '#FFF8DC'],
    sun: { x: 0.62, y: 0.28, color: '#FFFFFF' },
    ridgeColors: ['#C8DDB4', '#A0C68F', '#6FA66E', '#447F55', '#1F4D3A'],
    roughness: 0.2,
    features: ['trees', 'birds'],
  },
  blue: {
    skyColors: ['#0D1638', '#27407A', '#8C88BC'],
    sun: { x: 0.38, y: 0.2, color: '#F6F1DD' },
    ridgeColors: ['#5E68A3', '#404D88', '#293568', '#141C40'],
    roughness: 0.9,
    features: ['stars', 'water'],
  },
  canyon: {
    skyColors: ['#D9765A', '#F4B183', '#FFE8C2'],
    sun: { x: 0.45, y: 0.33, color: '#FFF8E1' },
    ridgeColors: ['#EBAE88', '#D88761', '#B65C41', '#833A2E', '#47201F'],
    roughness: 1,
    features: ['birds'],
  },
  trail: {
    skyColors: ['#8D8CC4', '#E9BFD0', '#FFEBD8'],
    sun: { x: 0.4, y: 0.34, color: '#FFFAF0' },
    ridgeColors: ['#CDB5D2', '#A097C2', '#7079A5', '#46587C', '#20324A'],
    roughness: 0.6,
    features: ['trees'],
  },
  harbour: {
    skyColors: ['#1F4E63', '#6FA8A5', '#FAD9A1'],
    sun: { x: 0.55, y: 0.38, color: '#FFF1C9' },
    ridgeColors: ['#A9BBA5', '#6F9A94', '#3F7178', '#1C4452'],
    roughness: 0.4,
    features: ['water', 'birds'],
  },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;
export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];
