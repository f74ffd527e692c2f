/** `frames` are three base64 JPEGs. Both calls resolve with `{ result, score, ... }`. */
export function createFaceService(http) {
  return {
    enroll: (frames) => http.post('/face/enroll', { frames }),
    verify: (frames) => http.post('/face/verify', { frames }),
  };
}
