/** Android hands the shot to the camera app, which needs no permission of ours. */
export const requireCameraAccess = (): Promise<void> => Promise.resolve();
