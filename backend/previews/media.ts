import { stat, writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import type { Traits } from '../../contract/parts';
import { confine, type Confined } from '../programs/confine';
import { thumbnailSide, type Conversion } from './conversion';
import { withDeadline } from './processes/deadline';
import { crashed, damaged, toolMissing, unsupported } from './refusals';
import type { PreviewSettings } from './settings';

// Formats that hold their own media. Playlists, concat scripts and the like name other files.
const selfContained =
  'mov,matroska,avi,asf,flv,mpeg,mpegts,mpegvideo,m4v,h264,hevc,mxf,dv,ogg,rm,' +
  'mp3,aac,ac3,eac3,flac,wav,w64,aiff,caf,au,amr,ape,wv,mpc,mpc8,voc,dsf,qcp';
const reading = (input: string) => [
  ...['-protocol_whitelist', 'file', '-format_whitelist', selfContained],
  ...['-i', `file:${input}`],
];

const quickSeconds = 60;
const longestRenditionSeconds = 4 * 3600;
const renditionSide = 1920;
const keptMessageLength = 2000;
const stoppedBySignal = 255;

interface Stream {
  index: number;
  codec_type?: string;
  codec_name?: string;
  pix_fmt?: string;
  width?: number;
  height?: number;
  channels?: number;
  disposition?: { attached_pic?: number };
}

function codecOf({ codec_name = 'unknown', codec_type, pix_fmt = 'unknown' }: Stream): string {
  return codec_type === 'audio' || /^yuvj?420p$/.test(pix_fmt)
    ? codec_name
    : `${codec_name}/${pix_fmt}`;
}

/** Square pixels, even sides, and never larger than it was. */
const shrinkTo = (side: number) =>
  `scale=w='max(2,trunc(min(1,${side}/max(iw*sar,ih))*iw*sar/2)*2)':h='max(2,trunc(min(1,${side}/max(iw*sar,ih))*ih/2)*2)',setsar=1`;

export function createMediaConverter(settings: PreviewSettings) {
  const running = new Set<Confined>();
  let closed = false;

  async function run(program: 'ffmpeg' | 'ffprobe', seconds: number, args: string[]) {
    if (!settings.ffmpeg) throw toolMissing('ffmpeg');
    if (closed) throw new Error('The server is stopping.');
    // A long rendition must leave the processor to requests and quick previews.
    const priority = seconds > quickSeconds ? ['nice'] : [];
    const command = [...priority, settings.ffmpeg[program], '-v', 'error', ...args];
    const job = confine(command, { stdio: ['pipe', 'pipe'] });
    let messages = '';
    job.child.stderr!.on(
      'data',
      (chunk) => (messages = (messages + chunk).slice(-keptMessageLength)),
    );
    const ended = new Promise<number | null>((resolve) => job.child.on('close', resolve));
    running.add(job);
    try {
      const [printed, code] = await withDeadline(
        seconds,
        Promise.all([text(job.child.stdout!), ended]),
      );
      if (code === 0) return printed;
      throw closed ? new Error('The server is stopping.') : failure(code, messages);
    } finally {
      await job.stop();
      running.delete(job);
    }
  }

  async function probe(input: string) {
    const fields =
      'format=duration:stream=index,codec_type,codec_name,pix_fmt,width,height,channels:stream_disposition=attached_pic';
    const printed = await run('ffprobe', quickSeconds, [
      '-of',
      'json',
      '-show_entries',
      fields,
      ...reading(input),
    ]);
    const { streams = [], format }: { streams?: Stream[]; format?: { duration?: string } } =
      JSON.parse(printed);
    const video = streams.find(
      (one) => one.codec_type === 'video' && !one.disposition?.attached_pic,
    );
    const audio = streams.find((one) => one.codec_type === 'audio');
    if (!video?.width && !audio?.channels) throw damaged('recording');
    return { video, audio, seconds: Number(format?.duration) || 0 };
  }

  return {
    async traits({ input, output }: Conversion): Promise<string> {
      const { video, audio } = await probe(input);
      const traits: Traits = { codecs: [video, audio].flatMap((one) => (one ? codecOf(one) : [])) };
      await writeFile(output, JSON.stringify(traits));
      return 'application/json';
    },

    async thumbnail({ input, output }: Conversion): Promise<string> {
      const { video, seconds } = await probe(input);
      if (!video) throw unsupported('The recording has no picture.');
      const frame = ['-map', `0:${video.index}`, '-frames:v', '1', '-vf', shrinkTo(thumbnailSide)];
      const asJpeg = ['-pix_fmt', 'yuvj420p', '-q:v', '4', '-f', 'mjpeg', '-y', output];
      // Videos often fade in from black, but a short one may have no frame after its first.
      for (const seek of [['-ss', String(Math.min(seconds / 4, 3))], []]) {
        await run('ffmpeg', quickSeconds, [...seek, ...reading(input), ...frame, ...asJpeg]);
        if ((await stat(output)).size > 0) return 'image/jpeg';
      }
      throw damaged('recording');
    },

    /** H.264 and AAC in an MP4 with its index in front. A track that already fits is copied. */
    async rendition({ input, mimeType, output }: Conversion): Promise<string> {
      const { video, audio, seconds } = await probe(input);
      const args = [...reading(input), '-map_metadata', '-1', '-map_chapters', '-1'];
      if (video) {
        const filters = `yadif=deint=interlaced,${shrinkTo(renditionSide)}`;
        const encode = [
          'libx264',
          '-preset',
          'veryfast',
          '-threads',
          '4',
          '-pix_fmt',
          'yuv420p',
          '-vf',
          filters,
        ];
        // AVI lacks the presentation times that a copy would need.
        const fits = codecOf(video) === 'h264' && mimeType !== 'video/x-msvideo';
        args.push('-map', `0:${video.index}`, '-c:v', ...(fits ? ['copy'] : encode));
      }
      if (audio) {
        const encode = ['aac', '-ac', String(Math.min(audio.channels || 2, 2)), '-ar', '48000'];
        args.push(
          '-map',
          `0:${audio.index}`,
          '-c:a',
          ...(codecOf(audio) === 'aac' ? ['copy'] : encode),
        );
      }
      const allowed = Math.min(seconds ? 120 + 10 * seconds : Infinity, longestRenditionSeconds);
      await run('ffmpeg', Math.ceil(allowed), [
        ...args,
        '-movflags',
        '+faststart',
        '-f',
        'mp4',
        '-y',
        output,
      ]);
      return video ? 'video/mp4' : 'audio/mp4';
    },

    async close() {
      closed = true;
      await Promise.all([...running].map((job) => job.stop()));
    },
  };
}

function failure(code: number | null, messages: string): Error {
  if (/Cannot allocate memory/.test(messages) || code === null) return crashed('ffmpeg');
  if (/Decoder .*not found|no decoder found|not on whitelist/i.test(messages)) {
    return unsupported('The recording is in a format that cannot be converted.');
  }
  const ourFault =
    code === stoppedBySignal ||
    /No space left|No such file|Permission denied|Unknown encoder/.test(messages);
  return ourFault ? new Error(messages) : damaged('recording', messages);
}
