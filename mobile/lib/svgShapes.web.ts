// Plain elements, which a browser redraws much faster than react-native-svg's wrappers.
export const Circle = 'circle';
export const Path = 'path';
export const Svg = 'svg';
export const Text = 'text';
