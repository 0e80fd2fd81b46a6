@font-face {
  font-family: BarlowCondensed-ExtraBold;
  src: url('../../assets/fonts/BarlowCondensed-ExtraBold.ttf');
}
@font-face {
  font-family: BarlowCondensed-ExtraBoldItalic;
  src: url('../../assets/fonts/BarlowCondensed-ExtraBoldItalic.ttf');
}
@font-face {
  font-family: BarlowCondensed-SemiBold;
  src: url('../../assets/fonts/BarlowCondensed-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
