export type DatabaseFile = {
  /** Closes the connection and blocks every query until `operation` has settled. The next query opens the file again. */
  runWhileClosed(operation: () => Promise<void>): Promise<void>;
};
