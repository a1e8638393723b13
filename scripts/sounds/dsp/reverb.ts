import { convolveSignal } from './convolution';
import { getDecayGain, getRampGain } from './envelope';
import { applyFilter } from './filter';
import { convertDbToGain, getRms } from './level';
import { addSignal, renderSignal, type Signal } from './signal';
import { mapChannels, mixLayers, type Stereo } from './stereo';
import { sampleUniform, type Random } from '../../seeded-random';

/** `wetDb` is the RMS of the reverberation relative to the direct sound. */
type Reverb = { decaySec: number; wetDb: number };

/** Models a diffuse field as decaying noise that loses its high frequencies first. */
function renderImpulseResponse(random: Random, decaySec: number): Signal {
  const reflections = renderSignal(
    decaySec,
    (timeSec) =>
      sampleUniform(random, -1, 1) * getRampGain(timeSec, 0.02) * getDecayGain(timeSec, decaySec),
  );
  const frequencyHz = renderSignal(decaySec, (timeSec) => 10_000 * 0.2 ** (timeSec / decaySec));
  return applyFilter(reflections, { type: 'lowpass', frequencyHz });
}

export function applyMonoReverb(random: Random, dry: Signal, { decaySec, wetDb }: Reverb): Signal {
  const wet = convolveSignal(dry, renderImpulseResponse(random, decaySec));
  const output = dry.slice();
  addSignal(output, wet, 0, (convertDbToGain(wetDb) * getRms([dry])) / getRms([wet]));
  return output;
}

/** Adds reverberation in which the channels share half of the reflected power. */
export function applyStereoReverb(random: Random, dry: Stereo, reverb: Reverb): Stereo {
  const mono = dry[0].slice();
  addSignal(mono, dry[1]);
  const sharedResponse = renderImpulseResponse(random, reverb.decaySec);
  const wet = mapChannels([mono, mono], (channel) => {
    const impulseResponse = renderImpulseResponse(random, reverb.decaySec);
    addSignal(impulseResponse, sharedResponse);
    return convolveSignal(channel, impulseResponse);
  });
  return mixLayers([
    { loop: dry, levelDb: 0 },
    { loop: wet, levelDb: reverb.wetDb },
  ]);
}
