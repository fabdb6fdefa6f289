import { Component } from 'react';

// The map's native views do not exist here, so this holds the documented components and the one method that is called.

export default class MapView extends Component {
  animateToRegion() {}
  render = () => this.props.children;
}

export const Marker = ({ children }) => children;
export const Polyline = () => null;
