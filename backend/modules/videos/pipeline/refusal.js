// A fault in the video itself. Its message is written for the doctor who uploaded it.
export class VideoRefusal extends Error {}

export const NOT_A_VIDEO = 'This file is not a video. Choose an MP4, MOV or WebM file.';
export const DAMAGED =
  'This video is incomplete or damaged. Copy or export it again, then upload the new file.';
export const NO_PICTURE = 'This file has sound but no picture. Choose a video.';
export const TOO_LONG = 'A video can be up to 4 hours long. Split it into shorter lessons.';
export const CANNOT_CONVERT =
  'Many phones cannot play this kind of video, and this server cannot convert it. Export it as ' +
  'an MP4 with H.264 and AAC, without HDR. On an iPhone, choose Settings, Camera, Formats, ' +
  'Most Compatible before filming.';
