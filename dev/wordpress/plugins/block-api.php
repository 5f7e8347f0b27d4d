<?php
// Refuses the whole REST API to visitors.
add_filter('rest_authentication_errors', fn() =>
    new WP_Error('rest_cannot_access', 'Only authenticated users can access the REST API.', ['status' => 401]));
