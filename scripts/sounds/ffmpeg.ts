import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_RATE_HZ, type Signal } from './dsp/signal';
import { mapChannels, type Stereo } from './dsp/stereo';

type Loudness = {
  integratedLufs: number;
  maxMomentaryLufs: number;
  rangeLu: number;
  truePeakDbtp: number;
};

const AAC_FRAME_SIZE = 1024;
const PADDING_FRAME_COUNT = 8;

function runFfmpeg(args: readonly string[], input?: Float32Array): { output: Buffer; log: string } {
  const { error, status, stdout, stderr } = spawnSync(
    'ffmpeg',
    ['-hide_banner', '-nostats', ...args],
    { input, maxBuffer: Infinity },
  );
  if (status === null) throw new Error('ffmpeg did not run; it must be on PATH', { cause: error });
  if (status !== 0) throw new Error(`ffmpeg exited with status ${status}:\n${stderr.toString()}`);
  return { output: stdout, log: stderr.toString() };
}

function getRawFormatArgs(channelCount: number): string[] {
  return ['-f', 'f32le', '-ar', `${SAMPLE_RATE_HZ}`, '-ac', `${channelCount}`];
}

/** Pipes `channels` into ffmpeg and returns its log. */
function pipeChannels(channels: readonly [Signal, ...Signal[]], outputArgs: string[]): string {
  const interleaved = new Float32Array(channels.length * channels[0].length);
  channels.forEach((channel, channelIndex) => {
    channel.forEach((sample, index) => {
      interleaved[index * channels.length + channelIndex] = sample;
    });
  });
  const inputArgs = [...getRawFormatArgs(channels.length), '-i', '-'];
  return runFfmpeg([...inputArgs, ...outputArgs], interleaved).log;
}

function writeAudio(filePath: string, channels: Stereo | [Signal], codecArgs: string[]): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  pipeChannels(channels, [...codecArgs, '-bitexact', '-y', filePath]);
}

export function writeWav(filePath: string, signal: Signal, sampleRateHz = SAMPLE_RATE_HZ): void {
  writeAudio(filePath, [signal], ['-c:a', 'pcm_s16le', '-ar', `${sampleRateHz}`]);
}

/**
 * Encodes `loop` as gapless AAC. The encoder leaves spectral holes at the start of its input,
 * so both ends are padded with wrapped audio whose packets are dropped afterwards.
 */
export function writeAacLoop(filePath: string, loop: Stereo): void {
  const paddingSize = PADDING_FRAME_COUNT * AAC_FRAME_SIZE;
  const paddedLoop = mapChannels(loop, (channel) => {
    const padded = new Float32Array(channel.length + 2 * paddingSize);
    padded.set(channel.subarray(-paddingSize));
    padded.set(channel, paddingSize);
    padded.set(channel.subarray(0, paddingSize), paddingSize + channel.length);
    return padded;
  });
  // The encoder delays by one frame, so packet PADDING_FRAME_COUNT precedes the loop. It is kept
  // to prime the decoder, and its negative timestamp excludes it from the MP4 edit list.
  const lastPacketIndex = PADDING_FRAME_COUNT + loop[0].length / AAC_FRAME_SIZE;
  const codecOptions = [
    ['-af', `asetpts=PTS-${paddingSize}`],
    ['-c:a', 'aac'],
    ['-b:a', '120k'],
    ['-cutoff', '16000'],
    // Noise substitution makes the treble level drift, which is a step at the loop boundary.
    ['-aac_pns', '0'],
    // Intensity stereo merges bands of the two channels, which are partly uncorrelated here.
    ['-aac_is', '0'],
    // Temporal noise shaping raises the loudness of dense transients, such as bubbles.
    ['-aac_tns', '0'],
    ['-bsf:a', `noise=drop=lt(n\\,${PADDING_FRAME_COUNT})+gt(n\\,${lastPacketIndex})`],
    ['-movie_timescale', `${SAMPLE_RATE_HZ}`],
    ['-movflags', '+faststart'],
  ];
  writeAudio(filePath, paddedLoop, codecOptions.flat());
}

/** Decodes one channel of the file at `SAMPLE_RATE_HZ`. */
export function readChannel(filePath: string, channelIndex: number): Signal {
  const filterArgs = ['-af', `pan=mono|c0=c${channelIndex}`];
  const { output } = runFfmpeg(['-i', filePath, ...filterArgs, ...getRawFormatArgs(1), '-']);
  return new Float32Array(new Uint8Array(output).buffer);
}

/** Measures `channels` as EBU R128 specifies. */
export function measureLoudness(channels: Stereo | [Signal]): Loudness {
  const log = pipeChannels(channels, ['-af', 'ebur128=peak=true', '-f', 'null', '-']);
  const parseMaximum = (pattern: RegExp): number => {
    const values = [...log.matchAll(pattern)].map((match) => Number(match[1]));
    if (values.length === 0) throw new Error(`The ebur128 log has no match for ${pattern.source}`);
    return Math.max(...values);
  };
  return {
    integratedLufs: parseMaximum(/^ +I: +(-?[\d.]+)/gm),
    maxMomentaryLufs: parseMaximum(/ M: *(-?[\d.]+)/g),
    rangeLu: parseMaximum(/^ +LRA: +([\d.]+)/gm),
    truePeakDbtp: parseMaximum(/^ +Peak: +(-?[\d.]+)/gm),
  };
}
