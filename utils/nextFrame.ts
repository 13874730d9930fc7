/** Lets the screen draw before work that will hold the JavaScript thread. */
export const nextFrame = () => new Promise<void>((resolve) => setTimeout(resolve, 0));
