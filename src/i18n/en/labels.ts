export const labels = {
  qr: {
    title: "QR code",
    codeDescription: "QR code of {{name}}",
    hint: "Print it as a label of about 8 × 4 cm and stick it on the tank. Scanning it opens this record.",
    share: "Share image",
    print: "Print",
    shareFailed: "The image could not be shared",
    printFailed: "The label could not be printed",
    failedHint: "Try again, and restart Mossback if this keeps happening.",
    cutHint: "Cut along the dashed line. Clear tape over the label keeps it dry.",
  },
  scan: {
    title: "Scan",
    action: "Scan a code",
    torchOn: "Turn torch on",
    torchOff: "Turn torch off",
    notice: {
      ready: {
        title: "Point the camera at a label",
        message: "The animal or terrarium opens as soon as its code is in the frame.",
      },
      missing: {
        title: "Record no longer exists",
        message: "It was deleted, or it belongs to another phone. Try another label.",
      },
      foreign: {
        title: "Not a code from this app",
        message: "To make a label, open an animal or a terrarium and tap its QR code button.",
      },
    },
    deniedTitle: "Camera access is off",
    deniedMessage: "Mossback needs the camera to read your labels. Allow it in Settings.",
    failedTitle: "The camera did not start",
    failedMessage: "Close any other app that is using it, then try again.",
  },
} as const;
