import {Buffer} from 'buffer';

// A field is `{encode(value), decode(readBytes)}`. `encode` returns an array of
// bytes. Both throw RangeError for a value outside the protocol.

export function checkRange(value, min, max) {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(
      `value must be an integer between ${min} and ${max}, received ${value}`,
    );
  }
  return value;
}

export function createIntegerField(
  byteCount,
  min = 0,
  max = 256 ** byteCount - 1,
) {
  return {
    encode(value) {
      const bytes = Buffer.alloc(byteCount);
      bytes.writeUIntLE(checkRange(value, min, max), 0, byteCount);
      return [...bytes];
    },
    decode: readBytes =>
      checkRange(readBytes(byteCount).readUIntLE(0, byteCount), min, max),
  };
}

/** One byte: the index of the value in `values`. */
export function createEnumField(values) {
  const indexField = createIntegerField(1, 0, values.length - 1);
  return {
    encode(value) {
      if (!values.includes(value)) {
        throw new RangeError(
          `value must be one of ${values.join(', ')}, received ${value}`,
        );
      }
      return [values.indexOf(value)];
    },
    decode: readBytes => values[indexField.decode(readBytes)],
  };
}

export function createStructField(fields) {
  const entries = Object.entries(fields);
  return {
    encode: value =>
      entries.flatMap(([name, field]) => field.encode(value[name])),
    decode: readBytes =>
      Object.fromEntries(
        entries.map(([name, field]) => [name, field.decode(readBytes)]),
      ),
  };
}
