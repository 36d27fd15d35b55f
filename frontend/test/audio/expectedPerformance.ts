// A bar-by-bar calculation of what a performance sounds like. It shares no code with the timeline.

function findSection(song, barIndex) {
  let endBarIndex = 0;
  for (const section of song.sections) {
    endBarIndex += section.bars;
    if (barIndex < endBarIndex) return { ...section, isLastBar: barIndex === endBarIndex - 1 };
  }
  return song.stopAfterSections && song.sections.length > 0 ? null : (song.sections.at(-1) ?? {});
}

function getBpm({ song, practice }, section, barIndex) {
  const writtenBpm = section.bpm ?? song.bpm;
  if (!practice.speedTrainer) return writtenBpm;
  const { startBpm, targetBpm, stepBpm, barsPerStep } = practice.speedTrainer;
  const change = Math.floor(Math.max(0, barIndex) / barsPerStep) * stepBpm;
  const trainerBpm =
    targetBpm > startBpm
      ? Math.min(targetBpm, startBpm + change)
      : Math.max(targetBpm, startBpm - change);
  return Math.min(300, Math.max(20, Math.round((writtenBpm * trainerBpm) / song.bpm)));
}

/** Returns the times of a beat's sixteenths, as fractions of the beat. */
function getSixteenthFractions({ swing, swingUnit }, denominator) {
  const ratio = swing / 100;
  if (denominator === 8) return [0, ratio];
  if (swingUnit === 'eighth') return [0, ratio / 2, ratio, (1 + ratio) / 2];
  return [0, ratio / 2, 0.5, 0.5 + ratio / 2];
}

function getClickFractions(subdivision, sixteenthFractions) {
  if (subdivision === 1) return [0];
  if (subdivision >= sixteenthFractions.length) return sixteenthFractions;
  return subdivision === 3 ? [0, 1 / 3, 2 / 3] : [0, sixteenthFractions[2]];
}

function calculateBar(request, section, barIndex, startTime) {
  const { song, practice } = request;
  const [beatCount, denominator] = (section.signature ?? song.signature).split('/').map(Number);
  const isDotted = song.tempoUnit === 'dottedQuarter' && beatCount === 6;
  const beatSeconds = 60 / getBpm(request, section, barIndex) / (isDotted ? 3 : 1);
  const sixteenthFractions = getSixteenthFractions(song, denominator);
  const { audibleBars, silentBars } = practice.gapTrainer ?? { audibleBars: 1, silentBars: 0 };
  const isAudible = barIndex >= 0 && barIndex % (audibleBars + silentBars) < audibleBars;
  const hasClick = isAudible && barIndex < (song.clickBars || Infinity);
  const hasDrums = isAudible && barIndex < (song.drumBars || Infinity) && section.drums !== false;
  const { kick, snare, hihat } = section.pattern ?? song.pattern;

  const endTime = startTime + beatCount * beatSeconds;
  const bar = { barIndex, section, startTime, endTime, clicks: [], drums: [] };
  for (let beatIndex = 0; beatIndex < beatCount; beatIndex++) {
    const getTime = (fraction) => startTime + (beatIndex + fraction) * beatSeconds;
    const isSilentBeat = song.accents.length === beatCount && song.accents[beatIndex] === 'silent';
    if (barIndex < 0) bar.clicks.push({ time: getTime(0), beatIndex });
    for (const fraction of getClickFractions(song.subdivision, sixteenthFractions)) {
      if (!hasClick || (fraction === 0 && isSilentBeat)) continue;
      bar.clicks.push({ time: getTime(fraction), beatIndex });
    }
    sixteenthFractions.forEach((fraction, index) => {
      const stepIndex = beatIndex * sixteenthFractions.length + index;
      const isHit = kick[stepIndex] || snare[stepIndex] || hihat[stepIndex];
      if (hasDrums && isHit) bar.drums.push({ time: getTime(fraction), stepIndex });
    });
  }
  return bar;
}

/** Returns the bars from `firstBarIndex` to the song's end or `endBarIndex`. A vamp plays once. */
export function calculateBars(request, { firstBarIndex, endBarIndex, startTime }) {
  const { song, practice } = request;
  const bars = [];
  let songSeconds = 0;
  for (let barIndex = firstBarIndex; barIndex < endBarIndex; barIndex++) {
    const section = findSection(song, barIndex);
    const isAutoStop = song.clickEnding === 'stop' && barIndex >= (song.clickBars || Infinity);
    if (!section || isAutoStop || songSeconds + 1e-9 >= (practice.timerSeconds ?? Infinity)) break;

    const bar = calculateBar(request, section, barIndex, bars.at(-1)?.endTime ?? startTime);
    if (barIndex >= 0) songSeconds += bar.endTime - bar.startTime;
    bars.push(bar);
  }
  return bars;
}
