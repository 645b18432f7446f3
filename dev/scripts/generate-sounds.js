// Synthesizes the two feedback sounds in frontend/assets.
const fs = require('node:fs');
const path = require('node:path');

const ASSETS_DIRECTORY = path.join(__dirname, '../../frontend/assets');
const SAMPLE_RATE_HZ = 22050;
const DURATION_SECONDS = 0.42;
const NOTE_INTERVAL_SECONDS = 0.09;
const ATTACK_SECONDS = 0.008;
const DECAY_PER_SECOND = 15;

const SOUNDS = [
  { fileName: 'correct.wav', frequenciesHz: [784, 1175], gain: 0.45 },
  { fileName: 'wrong.wav', frequenciesHz: [349, 294], gain: 0.35 },
];

function calculateNoteSample(frequencyHz, seconds) {
  if (seconds < 0) {
    return 0;
  }
  const envelope = Math.min(1, seconds / ATTACK_SECONDS) * Math.exp(-DECAY_PER_SECOND * seconds);
  const phase = 2 * Math.PI * frequencyHz * seconds;
  return envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

function synthesizeSamples({ frequenciesHz: [firstHz, secondHz], gain }) {
  return Int16Array.from({ length: SAMPLE_RATE_HZ * DURATION_SECONDS }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const amplitude =
      calculateNoteSample(firstHz, seconds) +
      calculateNoteSample(secondHz, seconds - NOTE_INTERVAL_SECONDS);
    return amplitude * gain * 32767;
  });
}

/** Encodes 16-bit mono PCM. */
function encodeWav(samples) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const sound of SOUNDS) {
  fs.writeFileSync(
    path.join(ASSETS_DIRECTORY, sound.fileName),
    encodeWav(synthesizeSamples(sound)),
  );
}
