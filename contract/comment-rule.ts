export const maxCommentLength = 2000;
export const maxMentions = 50;

/** In code points, so that an emoji counts once. */
export const commentLength = (body: string) => [...body.trim()].length;
