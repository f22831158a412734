type BackupStep = "read" | "validate" | "writePhotos" | "commit" | "records" | "readPhotos";

/** `fraction` is the completed part of the whole export or import, from 0 to 1. */
export type BackupProgress = { step: BackupStep; fraction: number };

/** Awaited before each unit of work, so that a screen can paint. */
export type ReportProgress = (progress: BackupProgress) => void | Promise<void>;
