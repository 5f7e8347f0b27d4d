<?php
// Refuses the users endpoint to visitors, as security plugins do.
add_filter('rest_request_before_callbacks', fn($response, $handler, $request) =>
    str_starts_with($request->get_route(), '/wp/v2/users')
        ? new WP_Error('rest_user_cannot_view', 'Sorry, you are not allowed to list users.', ['status' => 401])
        : $response, 10, 3);
