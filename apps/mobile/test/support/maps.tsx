import { Component } from 'react';
import { View } from 'react-native';

export { View as Circle, View as Marker };

export default class MapView extends Component {
  animateToRegion() {}
  fitToCoordinates() {}
  render() {
    return <View testID="native-map" {...this.props} />;
  }
}
