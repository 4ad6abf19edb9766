/** The time and the id generator, which are passed in so that rules stay pure. */
export interface ChangeContext {
  now: Date;
  createId(): string;
}
