import { Asset } from 'expo-asset';
import { create } from 'zustand';

/** An encoded image file, in memory. */
export type PhotoSource = { name: string; bytes: Promise<ArrayBuffer> };

function loadSample(name: string, assetModule: number): PhotoSource {
  return {
    name,
    bytes: fetch(Asset.fromModule(assetModule).uri).then((response) => response.arrayBuffer()),
  };
}

/** Loaded at start-up, so that the fake camera makes no request afterwards. */
export const SAMPLES = [
  loadSample('20 mm circle', require('./samples/circle.jpg')),
  loadSample('Coin, 28.0 mm', require('./samples/coin.jpg')),
  loadSample('Battery, 10.3 mm', require('./samples/battery.jpg')),
  loadSample('Phantom, 15.4 mm', require('./samples/phantom.jpg')),
  loadSample('Phantom on the stripe, 17.2 mm', require('./samples/phantom-stripe.jpg')),
  loadSample('No card', require('./samples/no-card.jpg')),
];

/** The photo in front of the fake camera. It outlives the preview, so a retake shows it again. */
export const useSelectedSource = create<PhotoSource>(() => SAMPLES[0]);
