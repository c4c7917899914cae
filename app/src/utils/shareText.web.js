// Most desktop browsers have no share sheet.
export const canShareText = () => Boolean(navigator.share);

export const shareText = (text) =>
  navigator.share({ text }).catch((error) => {
    // Closing the sheet without choosing anything is not a failure.
    if (error.name !== 'AbortError') throw error;
  });
