// A 1024-point FFT of real input, computed as a 512-point complex FFT.
// Hermes interprets, so array accesses dominate the cost. Radix 8 needs three
// passes over the data, where radix 2 needs nine.

export const FFT_SIZE = 1024;
export const BIN_COUNT = FFT_SIZE / 2 + 1;

const POINT_COUNT = FFT_SIZE / 2;
const RADIX = 8;

const createTable = getValue =>
  Float64Array.from({length: FFT_SIZE}, (_, index) =>
    getValue((2 * Math.PI * index) / FFT_SIZE),
  );
const COSINES = createTable(Math.cos);
const SINES = createTable(Math.sin);

export const HANN_WINDOW = COSINES.map(cosine => 0.5 - 0.5 * cosine);
export const RECTANGULAR_WINDOW = COSINES.map(() => 1);

// Decimation in frequency leaves bin k at the index with k's octal digits reversed.
const OUTPUT_INDICES = Uint16Array.from(
  {length: BIN_COUNT},
  (_, bin) => ((bin & 7) << 6) | (bin & 56) | ((bin >> 6) & 7),
);

/** Runs one in-place pass of radix-8 butterflies whose inputs are `stride` apart. */
function runButterflies(real, imag, stride) {
  const {SQRT1_2} = Math;
  const cosines = COSINES;
  const sines = SINES;
  const blockSize = RADIX * stride;
  for (let offset = 0; offset < stride; offset++) {
    const angle = (offset * FFT_SIZE) / blockSize;
    const cos1 = cosines[angle];
    const sin1 = sines[angle];
    const cos2 = cosines[2 * angle];
    const sin2 = sines[2 * angle];
    const cos3 = cosines[3 * angle];
    const sin3 = sines[3 * angle];
    const cos4 = cosines[4 * angle];
    const sin4 = sines[4 * angle];
    const cos5 = cosines[5 * angle];
    const sin5 = sines[5 * angle];
    const cos6 = cosines[6 * angle];
    const sin6 = sines[6 * angle];
    const cos7 = cosines[7 * angle];
    const sin7 = sines[7 * angle];
    for (let i0 = offset; i0 < POINT_COUNT; i0 += blockSize) {
      const i1 = i0 + stride;
      const i2 = i1 + stride;
      const i3 = i2 + stride;
      const i4 = i3 + stride;
      const i5 = i4 + stride;
      const i6 = i5 + stride;
      const i7 = i6 + stride;

      // Four 2-point transforms, of inputs n and n + 4.
      let a = real[i0];
      let b = real[i4];
      const sum0Re = a + b;
      const diff0Re = a - b;
      a = imag[i0];
      b = imag[i4];
      const sum0Im = a + b;
      const diff0Im = a - b;
      a = real[i1];
      b = real[i5];
      const sum1Re = a + b;
      const diff1Re = a - b;
      a = imag[i1];
      b = imag[i5];
      const sum1Im = a + b;
      const diff1Im = a - b;
      a = real[i2];
      b = real[i6];
      const sum2Re = a + b;
      const diff2Re = a - b;
      a = imag[i2];
      b = imag[i6];
      const sum2Im = a + b;
      const diff2Im = a - b;
      a = real[i3];
      b = real[i7];
      const sum3Re = a + b;
      const diff3Re = a - b;
      a = imag[i3];
      b = imag[i7];
      const sum3Im = a + b;
      const diff3Im = a - b;

      // The sums give the even outputs.
      const even0Re = sum0Re + sum2Re;
      const even0Im = sum0Im + sum2Im;
      const even1Re = sum1Re + sum3Re;
      const even1Im = sum1Im + sum3Im;
      const even2Re = sum0Re - sum2Re;
      const even2Im = sum0Im - sum2Im;
      const even3Re = sum1Im - sum3Im;
      const even3Im = sum3Re - sum1Re;
      const out2Re = even2Re + even3Re;
      const out2Im = even2Im + even3Im;
      const out4Re = even0Re - even1Re;
      const out4Im = even0Im - even1Im;
      const out6Re = even2Re - even3Re;
      const out6Im = even2Im - even3Im;

      // The differences, rotated by multiples of 45°, give the odd outputs.
      const odd0Re = diff0Re + diff2Im;
      const odd0Im = diff0Im - diff2Re;
      const odd2Re = diff0Re - diff2Im;
      const odd2Im = diff0Im + diff2Re;
      a = diff1Re + diff3Im;
      b = diff1Im - diff3Re;
      const odd1Re = (a + b) * SQRT1_2;
      const odd1Im = (b - a) * SQRT1_2;
      a = diff3Im - diff1Re;
      b = diff1Im + diff3Re;
      const odd3Re = (a + b) * SQRT1_2;
      const odd3Im = (a - b) * SQRT1_2;
      const out1Re = odd0Re + odd1Re;
      const out1Im = odd0Im + odd1Im;
      const out3Re = odd2Re + odd3Re;
      const out3Im = odd2Im + odd3Im;
      const out5Re = odd0Re - odd1Re;
      const out5Im = odd0Im - odd1Im;
      const out7Re = odd2Re - odd3Re;
      const out7Im = odd2Im - odd3Im;

      real[i0] = even0Re + even1Re;
      imag[i0] = even0Im + even1Im;
      real[i1] = out1Re * cos1 + out1Im * sin1;
      imag[i1] = out1Im * cos1 - out1Re * sin1;
      real[i2] = out2Re * cos2 + out2Im * sin2;
      imag[i2] = out2Im * cos2 - out2Re * sin2;
      real[i3] = out3Re * cos3 + out3Im * sin3;
      imag[i3] = out3Im * cos3 - out3Re * sin3;
      real[i4] = out4Re * cos4 + out4Im * sin4;
      imag[i4] = out4Im * cos4 - out4Re * sin4;
      real[i5] = out5Re * cos5 + out5Im * sin5;
      imag[i5] = out5Im * cos5 - out5Re * sin5;
      real[i6] = out6Re * cos6 + out6Im * sin6;
      imag[i6] = out6Im * cos6 - out6Re * sin6;
      real[i7] = out7Re * cos7 + out7Im * sin7;
      imag[i7] = out7Im * cos7 - out7Re * sin7;
    }
  }
}

/** Packs even samples into the real parts and odd samples into the imaginary parts. */
function packSamples(samples, weights, real, imag) {
  for (let point = 0; point < POINT_COUNT; point++) {
    const evenIndex = 2 * point;
    const oddIndex = evenIndex + 1;
    real[point] = samples[evenIndex] * weights[evenIndex];
    imag[point] = samples[oddIndex] * weights[oddIndex];
  }
}

/** Recombines the spectra of the even and odd samples into squared magnitudes. */
function unpackPowers(real, imag, powers) {
  const cosines = COSINES;
  const sines = SINES;
  const outputIndices = OUTPUT_INDICES;
  const binCount = powers.length;
  for (let bin = 0; bin < binCount; bin++) {
    const index = outputIndices[bin];
    const mirrorIndex = outputIndices[POINT_COUNT - bin];
    const re = real[index];
    const im = imag[index];
    const mirrorRe = real[mirrorIndex];
    const mirrorIm = imag[mirrorIndex];
    const oddRe = im + mirrorIm;
    const oddIm = mirrorRe - re;
    const cos = cosines[bin];
    const sin = sines[bin];
    const binRe = re + mirrorRe + oddRe * cos + oddIm * sin;
    const binIm = im - mirrorIm + oddIm * cos - oddRe * sin;
    powers[bin] = 0.25 * (binRe * binRe + binIm * binIm);
  }
}

export function createFft() {
  const real = new Float64Array(POINT_COUNT);
  const imag = new Float64Array(POINT_COUNT);

  /** Writes the first `powers.length` squared magnitudes of `samples` × `weights`. */
  function computePowers(samples, weights, powers) {
    packSamples(samples, weights, real, imag);
    for (let stride = POINT_COUNT / RADIX; stride >= 1; stride /= RADIX) {
      runButterflies(real, imag, stride);
    }
    unpackPowers(real, imag, powers);
  }

  return {computePowers};
}
