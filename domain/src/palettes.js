/** The colours of the app, the back office, the emails and the public pages. */
export const palettes = {
  light: {
    page: '#F3F4F8',
    card: '#FFFFFF',
    recessed: '#EDEFF5',
    hairline: '#E4E6EE',
    textStrong: '#12131C',
    textBody: '#4D5163',
    textHint: '#646879',
    primary: '#3A33B8',
    onPrimary: '#FFFFFF',
    tones: {
      brand: { fill: '#ECEBFF', border: '#CFCCFA', foreground: '#3A33B8' },
      success: { fill: '#E5F6EC', border: '#B5E2C7', foreground: '#0B7440' },
      warning: { fill: '#FFF3DF', border: '#F6DBA6', foreground: '#8F5400' },
      danger: { fill: '#FDEBEC', border: '#F7C6CA', foreground: '#B3202C' },
      info: { fill: '#E7F1FD', border: '#C3DAF7', foreground: '#175BAD' },
      neutral: { fill: '#EDEFF5', border: '#E4E6EE', foreground: '#4D5163' },
    },
  },
  dark: {
    page: '#0B0C12',
    card: '#181A23',
    recessed: '#242733',
    hairline: '#2A2D3A',
    textStrong: '#F3F4F9',
    textBody: '#B5B9C9',
    textHint: '#9297AA',
    primary: '#AAB0FF',
    onPrimary: '#14124A',
    tones: {
      brand: { fill: '#22224D', border: '#3A3A7C', foreground: '#B9BEFF' },
      success: { fill: '#112E20', border: '#1D4A33', foreground: '#62D997' },
      warning: { fill: '#33250E', border: '#513B14', foreground: '#F2B860' },
      danger: { fill: '#39171B', border: '#58242A', foreground: '#FA9299' },
      info: { fill: '#12233C', border: '#1F3A63', foreground: '#8DB9F7' },
      neutral: { fill: '#242733', border: '#2A2D3A', foreground: '#B5B9C9' },
    },
  },
};

export const DEVICE_STATUS_TONES = {
  active: 'success',
  locked: 'danger',
  enrolling: 'warning',
  released: 'info',
  rejected: 'neutral',
};

export const COMMAND_OUTCOME_TONES = {
  pending: 'warning',
  delivered: 'success',
  failed: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};
