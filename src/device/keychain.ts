/** The system's secure storage, for the app's one secret. On iOS it outlives an uninstall. */
export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  erase(): Promise<void>;
}
