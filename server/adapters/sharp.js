/** The image library. It is slow to load, and job threads import its users but never handle an image. */
export const loadSharp = async () => (await import('sharp')).default;
