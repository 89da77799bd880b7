import { statSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { Conversion, Mp4OutputFormat, Output, StreamTarget } from 'mediabunny';
import { writeThrough } from '../../../services/writeThrough.js';
import { withVideo } from './probe.js';
import { DAMAGED, VideoRefusal } from './refusal.js';

// Reserving room for the index needs no memory, but leaves a gap of several times its size. Players
// skip a large gap and download a small one, so small files are laid out exactly, in memory.
const IN_MEMORY_BYTES = 48 * 2 ** 20;
const WRITE_BYTES = 2 ** 20;

// Copies the picture and sound into a new MP4 with its index first. Tags and every other track
// are left behind, since phones write the filming location into both.
export function remux(source, target) {
  const fastStart = statSync(source).size <= IN_MEMORY_BYTES ? 'in-memory' : 'reserve';
  const file = new WritableStream({
    write: ({ data, position }) => pipeline([data], writeThrough(target, position)),
  });
  return withVideo(source, async (input) => {
    const exactCount = async (track) => ({
      maximumPacketCount: (await track.computePacketStats()).packetCount,
    });
    const conversion = await Conversion.init({
      input,
      output: new Output({
        format: new Mp4OutputFormat({ fastStart }),
        target: new StreamTarget(file, { chunked: true, chunkSize: WRITE_BYTES }),
      }),
      tracks: 'primary',
      video: exactCount,
      audio: exactCount,
      copy: { mode: 'forced' },
      tags: {},
      showWarnings: false,
    });
    if (!conversion.isValid || conversion.discardedTracks.length > 0)
      throw new VideoRefusal(DAMAGED);
    await conversion.execute();
  });
}
