INSERT INTO `gifts` (`id`, `name`, `icon`, `point_cost`) VALUES
	('bbb15fea-5207-43c6-bc43-1d89385f05a5', 'Coffee', 'coffee', 20),
	('b195de4f-15c9-4602-87c4-daf2a6c6866a', 'Rose', 'rose', 30),
	('bb235fe7-d5e7-4078-b59c-032f971726eb', 'Cocktail', 'cocktail', 50),
	('0be557be-de8a-436b-8966-a244197c49a0', 'Chocolate', 'chocolate', 60),
	('7f10e59a-347d-40ce-ad93-815a9fd8e796', 'Teddy bear', 'teddyBear', 100),
	('176c047d-38c1-4d0e-9a11-2951057823b6', 'Rainbow', 'rainbow', 150),
	('37794fed-ade8-4af3-a6b5-6b7268d98a57', 'Bouquet', 'bouquet', 200),
	('f428212a-ede9-4171-ba0d-1b881bdfeed8', 'Champagne', 'champagne', 300),
	('89e77d90-2f2d-4668-b19c-7c0be4ecec63', 'Diamond', 'diamond', 500);
