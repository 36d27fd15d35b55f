import { describe, expect, it } from 'vitest';

import { DRUM_VOICES } from '../rhythm/pattern';
import { CLICK_SOUNDS } from '../setlist/song';
import { createSoundBank } from './soundBank';
import { getPeak } from './synthesis';

const SAMPLE_RATE = 48000;
const TIMBRES = [...CLICK_SOUNDS, 'countIn'];
const BAND_EDGES_HZ = [20, 300, 700, 1000, 1400, 2000, 3000, 5000, 12000];

const bank = createSoundBank(SAMPLE_RATE);
const getClick = (timbre, level = 'beat') => bank.getSamples({ layer: 'click', timbre, level });
const getDrum = (voice) => bank.getSamples({ layer: 'drums', voices: [voice] });
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

function getPower(samples, frequencyHz) {
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
  const correlate = (wave) =>
    samples.reduce((sum, sample, frame) => sum + sample * wave(radiansPerFrame * frame), 0);
  return correlate(Math.sin) ** 2 + correlate(Math.cos) ** 2;
}

/** Returns the fraction of the energy that lies in each band of `BAND_EDGES_HZ`. */
function getSpectrum(samples) {
  const energies = BAND_EDGES_HZ.slice(1).map(() => 0);
  for (let frequencyHz = BAND_EDGES_HZ[0]; frequencyHz < BAND_EDGES_HZ.at(-1); frequencyHz += 20) {
    const bandIndex = BAND_EDGES_HZ.findLastIndex((edgeHz) => edgeHz <= frequencyHz);
    energies[bandIndex] += getPower(samples, frequencyHz);
  }
  return energies.map((energy) => energy / sumValues(energies));
}

const CLICK_SPECTRA = new Map(TIMBRES.map((timbre) => [timbre, getSpectrum(getClick(timbre))]));

describe.each(TIMBRES)('click %s', (timbre) => {
  it('gets quieter from downbeat to subdivision', () => {
    const levels = ['downbeat', 'accent', 'beat', 'subdivision'];
    const peaks = levels.map((level) => getPeak(getClick(timbre, level)));

    peaks.slice(1).forEach((peak, index) => expect(peak).toBeLessThan(0.9 * peaks[index]));
  });

  it('shares under half of its spectrum with any other click', () => {
    const spectrum = CLICK_SPECTRA.get(timbre);

    for (const otherTimbre of TIMBRES.filter((other) => other !== timbre)) {
      const otherSpectrum = CLICK_SPECTRA.get(otherTimbre);
      const overlaps = spectrum.map((share, band) => Math.min(share, otherSpectrum[band]));
      expect(sumValues(overlaps), `overlap with ${otherTimbre}`).toBeLessThan(0.5);
    }
  });

  it('ends on zero', () => {
    expect(getPeak(getClick(timbre).slice(-2))).toBeLessThan(0.001);
  });
});

describe('the kit', () => {
  it.each(DRUM_VOICES)('ends the %s on zero', (voice) => {
    expect(getPeak(getDrum(voice).slice(-2))).toBeLessThan(0.001);
  });

  it('has a kick with most of its energy below 300 Hz', () => {
    expect(getSpectrum(getDrum('kick'))[0]).toBeGreaterThan(0.5);
  });

  it('has a kick that a phone speaker, which starts near 300 Hz, can reproduce', () => {
    expect(sumValues(getSpectrum(getDrum('kick')).slice(1))).toBeGreaterThan(0.15);
  });

  it('has a snare with both a low body and bright wires', () => {
    const spectrum = getSpectrum(getDrum('snare'));

    expect(Math.min(spectrum[0], spectrum.at(-1))).toBeGreaterThan(0.15);
  });

  it('has a hi-hat with most of its energy above 5 kHz', () => {
    expect(getSpectrum(getDrum('hihat')).at(-1)).toBeGreaterThan(0.8);
  });
});
