export function registerScratchListeners(_startListening, _services) {}
