export const diagram = {
  description: 'Diagram of the metro, RER, train and tram lines. Use search to select a station.',
  legend: {
    title: 'Key',
    metro: 'Metro',
    rer: 'Regional express',
    train: 'Suburban train',
    tram: 'Tram',
    shuttle: 'Shuttle, funicular, cable car',
    interchange: 'Interchange',
    connector: 'Walking link',
    terminus: 'Line and terminus',
    oneWay: 'One way',
    airport: 'Airport',
  },
};
