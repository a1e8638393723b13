import { PbfReader } from 'pbf';

/** Returns each value of the field `fieldNumber` in the protobuf `message`. */
function readFieldValues<Value>(
  message: Uint8Array,
  fieldNumber: number,
  readValue: (reader: PbfReader) => Value,
): Value[] {
  return new PbfReader(message).readFields<Value[]>((tag, values, reader) => {
    if (tag === fieldNumber) values.push(readValue(reader));
  }, []);
}

export function readIntegerField(message: Uint8Array, fieldNumber: number): number {
  return readFieldValues(message, fieldNumber, (reader) => reader.readVarint())[0] ?? 0;
}

export function readStringField(message: Uint8Array, fieldNumber: number): string {
  return readFieldValues(message, fieldNumber, (reader) => reader.readString())[0] ?? '';
}

export function readMessageFields(message: Uint8Array, fieldNumber: number): Uint8Array[] {
  return readFieldValues(message, fieldNumber, (reader) => reader.readBytes());
}
