// A phone's lists draw their next rows on time by themselves.
export {};
