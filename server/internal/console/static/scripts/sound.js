const NOTE_GAP_SECONDS = 0.05;
const VOLUME = 0.25;

// The patterns differ in rhythm as well as in pitch, so that they can be told apart in a noisy hall.
const PATTERNS_BY_TONE = {
  success: { type: 'sine', frequenciesHz: [880, 1320], noteSeconds: 0.09 },
  warning: { type: 'triangle', frequenciesHz: [587, 587, 587], noteSeconds: 0.11 },
  error: { type: 'sawtooth', frequenciesHz: [165], noteSeconds: 0.55 },
  neutral: { type: 'sine', frequenciesHz: [440], noteSeconds: 0.08 },
};

// Browsers allow audio only after a key press or a click, so the context is created on first use.
let audioContext;

export function playSound(tone) {
  audioContext ??= new AudioContext();
  audioContext.resume();
  const { type, frequenciesHz, noteSeconds } = PATTERNS_BY_TONE[tone];
  frequenciesHz.forEach((frequency, index) => {
    const startTime = audioContext.currentTime + index * (noteSeconds + NOTE_GAP_SECONDS);
    const endTime = startTime + noteSeconds;
    const oscillator = new OscillatorNode(audioContext, { type, frequency });
    const amplifier = new GainNode(audioContext, { gain: VOLUME });
    amplifier.gain.setTargetAtTime(0, endTime - 0.02, 0.005);
    oscillator.connect(amplifier).connect(audioContext.destination);
    oscillator.start(startTime);
    oscillator.stop(endTime);
  });
}
