import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const shipped = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

/** Made here rather than in CSS, so that a capture can take them along without the network. */
export const fontFaces = Object.entries({ ...shipped, 'MaterialDesignIcons.ttf': icons }).map(
  ([path, url]) => new FontFace(path.replace(/.*\/|\.ttf$/g, ''), `url(${url})`),
);

for (const face of fontFaces) document.fonts.add(face);
