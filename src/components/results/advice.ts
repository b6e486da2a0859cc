// Safety wording that appears on more than one screen.
export const ADULTS_ONLY = {
  title: 'For adults only',
  text: 'Dovelet is for people aged 18 or older who are measuring themselves.',
};

export const DISCLAIMER = {
  title: 'Not medical advice',
  text: 'Dovelet is a sizing aid, not a medical device, and its accuracy has not been tested on people. Talk to a doctor, midwife or lactation consultant, especially if pumping hurts.',
};

export const ESTIMATE_WARNING = {
  title: 'This is an estimate',
  text: 'It may be off by a few millimetres, and its accuracy has not been tested on people. Nipple size can change during pumping, so adjust if the fit feels wrong.',
};

export const FIT_ADVICE = [
  {
    title: 'Check the fit',
    items: [
      'Your nipple moves freely in the tunnel.',
      'Little areola is drawn in.',
      'There is no pain.',
    ],
  },
  {
    title: 'If it hurts',
    items: [
      'Stop, lower the suction and re-centre the flange.',
      'If your nipple rubs or is squeezed, move up one size.',
      'If a lot of areola is drawn in, the flange may be too large.',
      'If the pain goes on, see a doctor, midwife or lactation consultant.',
      'See a doctor promptly if you have a fever or a hot, swollen area.',
    ],
  },
  {
    title: 'Good to know',
    items: [
      'If a size is comfortable and your milk flows well, you can keep it.',
      'Measure before pumping, and leave out the areola.',
      'Measure again after some weeks.',
    ],
  },
];
