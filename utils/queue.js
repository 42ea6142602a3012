/** Returns a function that runs async tasks in the order given, at most `width` at a time. */
export function createQueue(width) {
    const lanes = Array.from({ length: width }, () => Promise.resolve());
    let turn = 0;

    return (task) => {
        const lane = turn++ % width;
        const result = lanes[lane].then(task);
        lanes[lane] = result.catch(() => {});
        return result;
    };
}
