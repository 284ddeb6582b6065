import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createFrameDecoder, FRAME_BUFFER_BYTES, MAX_FRAME_BYTES } from "@/domain/module/frame-decoder";
import { parseSample } from "@/domain/telemetry/sample";
import { encodeText } from "./link-fixture";

const SEED = 20_240_610;
const FRAME =
  '{"t":1718000000,"soc":78,"kwh":4.1,"thr":42,"kw":3.2,"sog":5.4,"tmp":31,"hrs":112.6,"alm":["B12"]}';
const SAMPLE = parseSample(JSON.parse(FRAME));

const decodeText = (text: string) => createFrameDecoder().decodePacket(encodeText(text));

const punctuationArbitrary = fc.string({ unit: fc.constantFrom(...'{}[]":,\\ tä€'), size: "medium" });
const garbageArbitrary = fc.oneof(fc.uint8Array({ size: "large" }), punctuationArbitrary.map(encodeText));
const frameArbitrary = fc.record({
  t: fc.nat(),
  soc: fc.integer({ min: 0, max: 100 }),
  note: punctuationArbitrary,
  alm: fc.array(fc.constantFrom("B12", "M01", "Ü}1")),
});

describe("frame decoder", () => {
  it("accepts a bare frame", () => {
    expect(decodeText(FRAME)).toMatchObject([{ socPct: 78, powerKW: 3.2, alarmCodes: ["B12"] }]);
  });

  it.each(["", "\n", "\r\n", "\0"])("separates frames joined by %j", (separator) => {
    expect(decodeText(FRAME + separator + FRAME)).toEqual([SAMPLE, SAMPLE]);
  });

  it.each(['{"soc":}', "{}", '{"other":1}', "null"])("drops %s", (text) => {
    expect(decodeText(text)).toEqual([]);
  });

  it("ignores readings inside an unknown field", () => {
    const samples = decodeText('{"t":1,"aux": {"soc":5},"cells":[{"soc":6},{"soc":7}],"soc":78}');

    expect(samples).toMatchObject([{ moduleTimeS: 1, socPct: 78 }]);
  });

  it("decodes the frame after one truncated at any byte", () => {
    for (let length = 0; length < FRAME.length; length++) {
      expect(decodeText(FRAME.slice(0, length) + FRAME)).toEqual([SAMPLE]);
    }
  });

  it("decodes a frame of the maximum size when the buffer fills during it", () => {
    const frame = `${FRAME.slice(0, -1).padEnd(MAX_FRAME_BYTES - 1)}}`;

    expect(decodeText("x".repeat(MAX_FRAME_BYTES + 1) + frame)).toEqual([SAMPLE]);
  });

  it("neither throws nor grows on any byte sequence", () => {
    const property = fc.property(fc.array(garbageArbitrary), (packets) => {
      const decoder = createFrameDecoder();
      for (const packet of packets) {
        decoder.decodePacket(packet);
        expect(decoder.getBufferedByteCount()).toBeLessThanOrEqual(FRAME_BUFFER_BYTES);
      }
    });
    fc.assert(property, { seed: SEED });
  });

  it("decodes the first frame after any garbage", () => {
    const property = fc.property(fc.array(garbageArbitrary), (packets) => {
      const decoder = createFrameDecoder();
      for (const packet of packets) decoder.decodePacket(packet);

      expect(decoder.decodePacket(encodeText(FRAME))).toEqual([SAMPLE]);
    });
    fc.assert(property, { seed: SEED });
  });

  it("decodes any split of a frame sequence to the same samples", () => {
    const property = fc.property(
      fc.array(frameArbitrary),
      fc.array(fc.nat(), { size: "medium" }),
      (frames, cuts) => {
        const bytes = encodeText(frames.map((frame) => JSON.stringify(frame)).join(""));
        const offsets = [0, ...cuts.map((cut) => cut % (bytes.length + 1))].sort((a, b) => a - b);
        const decoder = createFrameDecoder();

        const samples = offsets.flatMap((offset, index) =>
          decoder.decodePacket(bytes.subarray(offset, offsets[index + 1])),
        );

        expect(samples).toEqual(frames.map(parseSample));
      },
    );
    fc.assert(property, { seed: SEED });
  });
});
