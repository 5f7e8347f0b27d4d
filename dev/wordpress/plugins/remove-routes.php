<?php
// Removes every REST route, so that each request gets a JSON 404.
add_filter('rest_endpoints', fn() => []);
