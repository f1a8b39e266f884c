/** Something that the person running a command can put right. It is printed without a stack. */
export class UserError extends Error {}
